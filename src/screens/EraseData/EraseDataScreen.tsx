import { EraseDialog } from '../../components/EraseDialog';
import type { RootScreenProps } from '../../navigation/routes';
import { useGoBack } from '../../navigation/useGoBack';

export function EraseDataScreen({ navigation }: RootScreenProps<'EraseData'>) {
  const goBack = useGoBack();
  return (
    <EraseDialog
      onErased={() => navigation.reset({ routes: [{ name: 'Welcome' }] })}
      onCancel={goBack}
    />
  );
}
