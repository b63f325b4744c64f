import { Screen } from '../scaffold';
import { ScrollBody } from '../ui';
import NoScoresYet from './NoScoresYet';

/** Replaces a screen of results until there is a score. */
export default function NoScoresScreen({ title, subtitle, meetId }) {
  return (
    <Screen title={title} subtitle={subtitle}>
      <ScrollBody>
        <NoScoresYet meetId={meetId} />
      </ScrollBody>
    </Screen>
  );
}
