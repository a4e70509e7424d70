import { EraseDialog } from '../../components/EraseDialog';
import type { RootScreenProps } from '../../navigation/routes';

export function EraseDataScreen({ navigation }: RootScreenProps<'EraseData'>) {
  return (
    <EraseDialog
      onErased={() => navigation.reset({ routes: [{ name: 'Welcome' }] })}
      onCancel={navigation.goBack}
    />
  );
}
