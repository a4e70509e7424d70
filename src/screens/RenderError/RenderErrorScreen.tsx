import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../components/Button';
import { ProblemScreen } from '../../components/ProblemScreen';

export function RenderErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <ProblemScreen
      icon={TriangleAlert}
      title="Something went wrong"
      lead="This screen could not be shown. Your limit is still in force and your history is safe."
      footer={<Button label="Try again" onPress={onRetry} />}
    />
  );
}
