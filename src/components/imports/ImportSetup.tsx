import { formatFileName } from '@cavalletto/domain/common/exportFormat';
import { MAX_IMPORT_ROW_COUNT } from '@cavalletto/domain/common/limits';
import { formatTemplate, IMPORT_KINDS, type ImportKind } from '@cavalletto/domain/imports/columns';
import { MAX_IMPORT_MEGABYTES } from '@cavalletto/domain/imports/fileMessages';
import type { ImportFile } from '@cavalletto/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../contexts/LocaleContext';
import { useSharing } from '../../hooks/common/useSharing';
import { useFileParsing } from '../../hooks/imports/useFileParsing';
import { FooterNote } from '../ui/FooterNote';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenScrollView } from '../ui/ScreenScrollView';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SubmitButton } from '../ui/SubmitButton';
import { IconTile } from '../ui/Tile';
import { ColumnGuide } from './ColumnGuide';
import { KindIntroduction } from './KindIntroduction';

interface ImportSetupProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onParsed: (file: ImportFile) => void;
}

export function ImportSetup({ kind, onKindChange, onParsed }: ImportSetupProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { shareCsv } = useSharing();
  const parsing = useFileParsing();

  function selectKind(selectedKind: ImportKind): void {
    parsing.clearFailure();
    onKindChange(selectedKind);
  }

  function shareTemplate(): Promise<void> {
    return shareCsv(
      formatFileName(t(`imports.kinds.${kind}`), 'csv'),
      formatTemplate(kind, locale),
    );
  }

  async function chooseFile(): Promise<void> {
    const result = await parsing.submit(kind);
    if (result.ok && result.file) onParsed(result.file);
  }

  return (
    <Screen
      title={t('imports.title')}
      overline={t('imports.overline')}
      headerContent={
        <SegmentedControl
          placement="header"
          value={kind}
          onChange={selectKind}
          options={IMPORT_KINDS.map((value) => ({ value, label: t(`imports.kinds.${value}`) }))}
        />
      }
      footer={
        <>
          {!parsing.failure && (
            <FooterNote>
              {t('imports.setup.limits', {
                megabytes: MAX_IMPORT_MEGABYTES,
                rowCount: MAX_IMPORT_ROW_COUNT,
              })}
            </FooterNote>
          )}
          <SubmitButton
            status={parsing}
            icon="folder-open-outline"
            label={t('imports.setup.chooseFile')}
            onPress={chooseFile}
          />
        </>
      }
    >
      <ScreenScrollView>
        <RowGroup>
          <KindIntroduction kind={kind} />
          <ListRow
            aria-label={t('imports.setup.template')}
            title={t('imports.setup.template')}
            subtitle={t('imports.setup.templateHint')}
            leading={<IconTile icon="share-outline" />}
            onPress={shareTemplate}
          />
        </RowGroup>
        <ColumnGuide kind={kind} />
      </ScreenScrollView>
    </Screen>
  );
}
