import { useState } from 'react';
import { ActionButton, RowSelectField, useI18n } from '../../components';

/** Corrects the team and level for one meet. Collapsed at first, because it is rarely needed. */
export default function AffiliationFields({ affiliation, onChange }) {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);

  if (!isExpanded) {
    return (
      <ActionButton
        emphasis="text"
        label={t('scoreEntry.changeAffiliation')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <RowSelectField
        tableName="teams"
        label={t('scoreEntry.teamAtMeet')}
        value={affiliation.teamId}
        onChange={(teamId) => onChange({ ...affiliation, teamId })}
      />
      <RowSelectField
        tableName="levels"
        label={t('scoreEntry.levelAtMeet')}
        hint={t('scoreEntry.affiliationHint')}
        value={affiliation.levelId}
        onChange={(levelId) => onChange({ ...affiliation, levelId })}
      />
    </>
  );
}
