import { AppsIllustration } from '../../../components/AppsIllustration';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardMessage } from '../../../components/CardMessage';

export function NoAppsCard({ onPickApps }: { onPickApps: () => void }) {
  return (
    <Card>
      <AppsIllustration />
      <CardMessage
        title="No apps chosen yet"
        message="Pick the AI chat apps you want to limit, then set your daily minutes."
      />
      <Button label="Pick apps" onPress={onPickApps} />
    </Card>
  );
}
