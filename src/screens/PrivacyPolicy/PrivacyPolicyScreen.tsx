import { BackHeader } from '../../components/BackHeader';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { TextCard } from '../../components/TextCard';
import { PRIVACY_POLICY } from './privacyPolicy';

export function PrivacyPolicyScreen() {
  return (
    <Screen header={<BackHeader />}>
      <ScreenTitle
        title="Privacy policy"
        lead="Your apps stay unnamed, and your usage stays on this iPhone."
      />
      {PRIVACY_POLICY.map(section => (
        <TextCard key={section.title} {...section} />
      ))}
    </Screen>
  );
}
