import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '../../components/list-group';
import { selectRecordCount } from '../../store/days/daySelectors';
import { selectTimeZone } from '../../store/device/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/settings/formatSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { selectStorageState } from '../../store/storage/storageSlice';
import { exportCsv, exportRawData } from '../../store/transfer/exportThunks';
import { formatCount } from '../../utils/formatCount';
import { toLocalDateTime } from '../../utils/zonedTime';
import { useBackupExport, useFileExport } from '../transfer/useFileExport';

export function DataSection(): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useAppSelector(selectFormatters);
  const timeZone = useAppSelector(selectTimeZone);
  const recordCount = useAppSelector(selectRecordCount);
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { hasRecoveryValues } = useAppSelector(selectStorageState);
  const csvExport = useFileExport(exportCsv);
  const backupExport = useBackupExport();
  const rawExport = useFileExport(exportRawData);
  return (
    <ListGroup
      title="Your data stays on this phone"
      footer="Your phone’s cloud backup leaves this record out. Save a backup file somewhere safe before you change phones."
    >
      <ListRow
        icon="share-outline"
        label="Export CSV"
        value={formatCount(recordCount, 'day')}
        isBusy={csvExport.isExporting}
        onPress={csvExport.startExport}
      />
      <ListRow
        icon="archive-outline"
        label="Back up"
        value={
          lastBackupAt === undefined
            ? 'Never'
            : formatDate(toLocalDateTime(lastBackupAt, timeZone).date, 'short')
        }
        isBusy={backupExport.isExporting}
        onPress={backupExport.startExport}
      />
      <ListRow
        icon="download-outline"
        label="Restore or import"
        onPress={() => navigation.navigate('Import', { isBackupOnly: false })}
      />
      {hasRecoveryValues && (
        <ListRow
          icon="medkit-outline"
          label="Share the damaged data"
          isBusy={rawExport.isExporting}
          onPress={rawExport.startExport}
        />
      )}
    </ListGroup>
  );
}
