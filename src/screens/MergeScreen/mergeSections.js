import { toggleValue } from '../../domain';
import { ChangeRow, RemovalRow } from './ChangeRow';
import ConflictRow from './ConflictRow';
import NamesakesRow from './NamesakesRow';

/**
 * Turns a MergePlan into CardList sections, each with its own `renderItem`. `onChange` receives the
 * changed fields of `choices`, and `labels` is `{ conflicts, incoming }`.
 */
export function buildMergeSections({ plan, choices, onChange, labels }, { t, locale }) {
  const display = { tables: plan.data.tables, t, locale };
  const { conflictSides, keptRemovalIds } = choices;
  const renderChange = (change) => <ChangeRow change={change} display={display} />;

  return [
    {
      id: 'conflicts',
      title: labels.conflicts,
      items: plan.conflicts,
      renderItem: (conflict) => (
        <ConflictRow
          conflict={conflict}
          display={display}
          incomingLabel={labels.incoming}
          chosenSide={conflictSides[conflict.id] ?? conflict.defaultSide}
          onChange={(side) =>
            onChange({ conflictSides: { ...conflictSides, [conflict.id]: side } })
          }
        />
      ),
    },
    {
      id: 'namesakes',
      title: t('merge.namesakes'),
      items: plan.namesakes,
      renderItem: (namesakes) => (
        <NamesakesRow
          namesakes={namesakes}
          display={display}
          choices={choices}
          onChange={onChange}
        />
      ),
    },
    { id: 'changed', title: t('merge.willChange'), items: plan.changed, renderItem: renderChange },
    {
      id: 'removals',
      title: t('merge.willBeRemoved'),
      items: plan.removals,
      renderItem: (removal) => (
        <RemovalRow
          removal={removal}
          display={display}
          isKept={keptRemovalIds.includes(removal.id)}
          onToggle={() => onChange({ keptRemovalIds: toggleValue(keptRemovalIds, removal.id) })}
        />
      ),
    },
    { id: 'added', title: t('merge.willBeAdded'), items: plan.added, renderItem: renderChange },
  ];
}
