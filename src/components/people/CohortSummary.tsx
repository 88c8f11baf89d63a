import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { CohortPreview } from '../../hooks/people/useCohortPreview';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { ModuleSummaryRow } from './ModuleSummaryRow';

interface CohortSummaryProps {
  programmeId: string;
  preview: CohortPreview;
}

/** What enrolling the cohort would add, or the reason why it would add nothing. */
export function CohortSummary({ programmeId, preview }: CohortSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (preview.modules.length === 0) {
    return (
      <>
        <Banner tone="warning" message={t('people.cohort.noModules')} />
        <Button
          variant="tinted"
          label={t('people.cohort.editProgramme')}
          onPress={() => navigation.navigate('ProgrammeForm', { programmeId })}
        />
      </>
    );
  }
  if (preview.studentCount === 0) {
    return (
      <>
        <Banner tone="warning" message={t('people.cohort.noStudents')} />
        <Button
          variant="tinted"
          label={t('people.tools.importPeople.title')}
          onPress={() => navigation.navigate('Import', { kind: 'people' })}
        />
      </>
    );
  }
  return (
    <>
      <SectionHeader title={t('people.cohort.preview')} />
      <Card>
        <Row accessible gap="sm" style={styles.total}>
          <AppText variant="display">{preview.missingCount}</AppText>
          <AppText color="textSecondary">
            {t('people.cohort.toAdd', { count: preview.missingCount })}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary">
          {t('people.studentCount', { count: preview.studentCount })} ·{' '}
          {t('modules.moduleCount', { count: preview.modules.length })}
        </AppText>
        {preview.missingCount === 0 && (
          <Banner tone="success" message={t('people.cohort.complete')} />
        )}
      </Card>
      <RowGroup>
        {preview.modules.map(({ module, missingCount }) => (
          <ModuleSummaryRow
            key={module.id}
            module={module}
            trailing={
              missingCount > 0 ? (
                <Badge tone="primary" label={t('people.cohort.missing', { count: missingCount })} />
              ) : (
                <Badge tone="success" icon="checkmark" label={t('people.cohort.noneMissing')} />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'baseline', marginBottom: -spacing.sm } });
