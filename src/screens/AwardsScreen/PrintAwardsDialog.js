import { useState } from 'react';
import { PrintDialog, SegmentsField, useDisplayReader, useI18n } from '../../components';
import { formatAwardsHtml, formatScoreCardsHtml, joinDetails } from '../../domain';

export default function PrintAwardsDialog({ sheet, groups, currentGroup, depth, onDismiss }) {
  const { t } = useI18n();
  const readDisplay = useDisplayReader();
  const [printsCards, setPrintsCards] = useState(false);
  const [printsAllGroups, setPrintsAllGroups] = useState(false);

  const documentOptions = [
    { value: false, label: t('awards.documents.awardsList') },
    { value: true, label: t('awards.documents.scoreCards') },
  ];
  const hasCards = !currentGroup.isTeamGroup && currentGroup.size > 0;
  const offersGroup = !printsCards || hasCards;
  const scopeOptions = [
    offersGroup && { value: false, label: t('awards.thisGroup') },
    { value: true, label: t('awards.wholeMeet') },
  ].filter(Boolean);
  const isWholeMeet = printsAllGroups || !offersGroup;

  function buildDocument() {
    const { meet } = sheet;
    const printedGroups = isWholeMeet ? groups : [currentGroup];
    return {
      title: joinDetails([
        documentOptions.find(({ value }) => value === printsCards).label,
        meet.name,
      ]),
      date: meet.date,
      html: printsCards
        ? formatScoreCardsHtml(sheet, printedGroups, readDisplay())
        : formatAwardsHtml({ meet, groups: printedGroups, depth }, readDisplay()),
    };
  }

  return (
    <PrintDialog buildDocument={buildDocument} onDismiss={onDismiss}>
      <SegmentsField
        label={t('awards.document')}
        options={documentOptions}
        value={printsCards}
        onChange={setPrintsCards}
      />
      <SegmentsField
        label={t('awards.scope')}
        options={scopeOptions}
        value={isWholeMeet}
        onChange={setPrintsAllGroups}
      />
    </PrintDialog>
  );
}
