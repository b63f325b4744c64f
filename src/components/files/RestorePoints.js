import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useDispatch } from 'react-redux';
import { formatRowCounts, formatTimestamp } from '../../domain';
import { listRestorePoints, readRestorePoint } from '../../redux';
import { CardGroup, ErrorMessage, ListRow, useI18n } from '../ui';
import RestoreDialog from './RestoreDialog';
import useFilePreview from './useFilePreview';

/** Lists the restore points, if any, and restores the one that the user picks. */
export default function RestorePoints({ rowStyle, onRestored }) {
  const { t, locale } = useI18n();
  const dispatch = useDispatch();
  const [points, setPoints] = useState([]);
  const file = useFilePreview(({ source }) => readRestorePoint(source));

  useEffect(() => {
    dispatch(listRestorePoints()).then(setPoints);
  }, [dispatch]);

  if (points.length === 0) return null;
  return (
    <>
      <ErrorMessage message={file.errorMessage} />
      {file.isRunning && <ActivityIndicator aria-label={t('restore.pointsTitle')} />}
      <CardGroup title={t('restore.pointsTitle')}>
        {points.map((point) => (
          <ListRow
            key={point.fileName}
            wraps
            hasChevron
            icon="history"
            title={t(`restore.reasons.${point.reason}`)}
            description={`${formatTimestamp(point.createdAt, locale)}\n${formatRowCounts(point.rowCounts, t) || t('restore.nothing')}`}
            style={rowStyle}
            onPress={() => file.run(point)}
          />
        ))}
      </CardGroup>
      {file.preview && (
        <RestoreDialog
          backup={file.preview}
          onRestored={onRestored}
          onDismiss={file.discardPreview}
        />
      )}
    </>
  );
}
