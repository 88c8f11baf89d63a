import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatDate } from '../../hooks/common/useFormatDate';
import type { ModuleStudent } from '../../hooks/modules/useModuleStudents';
import { GradeBadge } from '../study-plan/GradeBadge';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Row } from '../ui/Row';

export const MARK_PASSED_ICON = 'school-outline';

interface ModuleStudentRowProps extends ModuleStudent {
  onMarkPassed: () => void;
}

export function ModuleStudentRow({
  student: { id, fullName, studentNumber },
  enrolment: { grade, passedAt },
  onMarkPassed,
}: ModuleStudentRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const rowProps = {
    title: fullName,
    leading: <Avatar fullName={fullName} />,
    hasChevron: false,
    onPress: () => navigation.navigate('Person', { profileId: id }),
  };

  if (passedAt !== null) {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatDate(passedAt, 'dayMonthYear')}
        trailing={<GradeBadge grade={grade} />}
      />
    );
  }
  return (
    <Row gap="xs">
      <View style={styles.student}>
        <ListRow
          {...rowProps}
          subtitle={studentNumber && t('people.studentNumber', { studentNumber })}
        />
      </View>
      <IconButton
        icon={MARK_PASSED_ICON}
        color="primary"
        label={`${t('modules.detail.markPassed')}: ${fullName}`}
        onPress={onMarkPassed}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ student: { flex: 1 } });
