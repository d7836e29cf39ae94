import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TableImport } from '../../hooks/imports/useTableImport';
import { runWithErrorToast } from '../../services/feedback/runWithErrorToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { SelectField } from '../common/SelectField';
import { TextField } from '../common/TextField';

const MAX_PASTE_FIELD_HEIGHT = 240;

interface TableSourceFieldsProps<Name extends string> {
  tableImport: TableImport<Name>;
  fileHint: string;
  pasteHint: string;
}

/** The file button with the choice of sheet, or the field for pasted cells. */
export function TableSourceFields<Name extends string>({
  tableImport,
  fileHint,
  pasteHint,
}: TableSourceFieldsProps<Name>) {
  const { t } = useTranslation();
  const { kind, fileName, layout } = tableImport;

  if (kind === 'paste') {
    return (
      <TextField
        label={t('tableImport.pastedRows')}
        hint={pasteHint}
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        style={styles.pasteField}
        value={tableImport.pastedText}
        onChangeText={tableImport.changePastedText}
      />
    );
  }

  return (
    <>
      {layout === null && <AppText tone="muted">{fileHint}</AppText>}
      {fileName !== null && <Pill size="large" icon={FileSpreadsheet} label={fileName} />}
      <Button
        variant="primaryTint"
        icon={FileUp}
        label={t(fileName === null ? 'tableImport.chooseFile' : 'tableImport.chooseOtherFile')}
        onPress={() => void runWithErrorToast(tableImport.chooseFile)}
      />
      {layout && layout.sheets.length > 1 && (
        <SelectField
          label={t('tableImport.sheet')}
          options={layout.sheets.map(({ name }) => ({ value: name, label: name }))}
          value={layout.sheet.name}
          onChange={tableImport.selectSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ pasteField: { maxHeight: MAX_PASTE_FIELD_HEIGHT } });
