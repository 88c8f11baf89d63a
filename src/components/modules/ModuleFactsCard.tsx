import type { Module } from '@cavalletto/domain/modules/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/common/useRecords';
import { Avatar } from '../ui/Avatar';
import { FactGrid } from '../ui/FactGrid';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface ModuleFactsCardProps {
  module: Module;
  onTeacherPress?: () => void;
  /** Further rows of the card. */
  children?: ReactNode;
}

export function ModuleFactsCard({
  module,
  onTeacherPress,
  children,
}: ModuleFactsCardProps): ReactNode {
  const { t } = useTranslation();
  const teacher = useRecord('publicProfiles', module.teacherId).data;
  return (
    <RowGroup>
      <View style={styles.facts}>
        <FactGrid
          columnCount={3}
          facts={[
            { label: t('modules.fields.credits'), value: String(module.credits) },
            { label: t('modules.fields.hours'), value: String(module.hours) },
            {
              label: t('modules.fields.assessment'),
              value: t(module.isGraded ? 'modules.fields.graded' : 'modules.fields.passFail'),
            },
          ]}
        />
      </View>
      {teacher && (
        <ListRow
          title={teacher.fullName}
          subtitle={t('common.fields.teacher')}
          leading={<Avatar fullName={teacher.fullName} />}
          onPress={onTeacherPress}
        />
      )}
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ facts: { paddingVertical: 14 } });
