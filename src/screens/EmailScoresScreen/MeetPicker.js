import { useSelector } from 'react-redux';
import { Caption, GroupedChecklist, useI18n } from '../../components';
import { formatDate } from '../../domain';
import { selectParticipation } from '../../redux';

// A component, so that only the dates of visible rows are formatted.
function MeetDate({ date }) {
  const { locale } = useI18n();
  return <Caption>{formatDate(date, locale)}</Caption>;
}

/** Lists the meets that have a score. */
export default function MeetPicker(checklistProps) {
  const { t } = useI18n();
  const items = useSelector(selectParticipation).map(({ meet }) => ({
    id: meet.id,
    title: meet.name,
    description: <MeetDate date={meet.date} />,
  }));
  return (
    <GroupedChecklist
      {...checklistProps}
      groups={[{ id: ':all', title: t('common.selectAll'), items }]}
    />
  );
}
