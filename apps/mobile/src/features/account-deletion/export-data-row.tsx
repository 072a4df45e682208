import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';

export function ExportDataRow(): ReactNode {
  const { colors } = useTheme();
  const { sharing } = usePlatform();
  const exportData = useApiMutation('exportData', {
    onSuccess: (dataExport) =>
      sharing
        .shareJsonFile({ fileName: 'streetball-data.json', content: JSON.stringify(dataExport, null, 2) })
        .catch(showErrorToast),
  });
  return (
    <ListRow
      icon={ExportIcon}
      title="Export my data"
      subtitle="Profile, games and messages"
      trailing={
        exportData.isPending ? <ActivityIndicator aria-label="Exporting" color={colors.textMuted} /> : undefined
      }
      onPress={exportData.isPending ? undefined : () => exportData.mutate({})}
    />
  );
}
