import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import type { LessonDetails } from '../../hooks/calendar/useLessonDetails';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { type LessonStatusAction, LessonStatusSheet } from './LessonStatusSheet';

export function LessonStaffActions({ details }: { details: LessonDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [action, setAction] = useState<LessonStatusAction | null>(null);
  const { id, status } = details.lesson;
  return (
    <>
      {status === 'cancelled' ? (
        <Button
          icon="arrow-undo"
          label={t('calendar.restoreLesson.action')}
          onPress={() => setAction('restoreLesson')}
        />
      ) : (
        <Row isWrapping style={styles.actions}>
          <Button
            variant="dangerTinted"
            label={t('calendar.cancelLesson.action')}
            onPress={() => setAction('cancelLesson')}
            style={styles.action}
          />
          <Button
            label={t('common.edit')}
            onPress={() => navigation.navigate('LessonForm', { lessonId: id })}
            style={styles.action}
          />
        </Row>
      )}
      {action && (
        <LessonStatusSheet action={action} details={details} onClose={() => setAction(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
