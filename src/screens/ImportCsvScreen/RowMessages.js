import { AppIcon, CheckRow, ListRow, useI18n } from '../../components';
import { joinDetails, toggleValue } from '../../domain';
import PagedCard from './PagedCard';

/** The lines of the file that need a look: skipped, imported with a note, or without a gymnast. */
export default function RowMessages({ plan, settings: { includedLines }, onChange }) {
  const { t } = useI18n();
  const formatTitle = (line, text) => joinDetails([t('csv.line', { line }), text]);

  const renderMessage = ({ line, name, reasonKey, params }, index, iconProps) => (
    <ListRow
      key={index}
      wraps
      leading={<AppIcon {...iconProps} />}
      title={formatTitle(line, name)}
      description={t(reasonKey, params)}
    />
  );

  const renderEmptyRow = ({ line, text, school, team }) => (
    <CheckRow
      key={line}
      title={formatTitle(line, text)}
      description={
        school ? t('csv.emptyRowHint', { name: joinDetails([school, team]) }) : t('csv.notUsed')
      }
      isChecked={includedLines.includes(line)}
      disabled={!school}
      onPress={() => onChange({ includedLines: toggleValue(includedLines, line) })}
    />
  );

  return (
    <>
      <PagedCard
        titleKey="csv.skippedCount"
        items={plan.skippedRows}
        renderItem={(row, index) =>
          renderMessage(row, index, { name: 'alert-outline', color: 'warning' })
        }
      />
      <PagedCard
        titleKey="csv.notesTitle"
        items={plan.notes}
        renderItem={(note, index) => renderMessage(note, index, { name: 'information-outline' })}
      />
      <PagedCard titleKey="csv.emptyRowCount" items={plan.emptyRows} renderItem={renderEmptyRow} />
    </>
  );
}
