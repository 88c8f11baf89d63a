import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import type { DeviceFiles } from '../../services/device/files';

/** Opens the share sheet, and reports a failure in a toast. */
export function useSharing(): Pick<DeviceFiles, 'shareCsv' | 'sharePdf'> {
  const { t } = useTranslation();
  const { files } = useServices();
  const showToast = useToast();
  const reportFailure = (): void => showToast(t('common.errors.shareFailed'), 'danger');
  return {
    shareCsv: (fileName, csv) => files.shareCsv(fileName, csv).catch(reportFailure),
    sharePdf: (fileName, html) => files.sharePdf(fileName, html).catch(reportFailure),
  };
}
