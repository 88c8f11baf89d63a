import type { AccessInput } from '@cavalletto/domain/attendance/access';
import { attendanceMessages } from '@cavalletto/domain/attendance/messages';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '../../components/attendance/CodeEntry';
import { LessonLoader } from '../../components/attendance/LessonLoader';
import { RegistrationResult } from '../../components/attendance/RegistrationResult';
import { RegistrationSuccess } from '../../components/attendance/RegistrationSuccess';
import { Button } from '../../components/ui/Button';
import { FormScrollView } from '../../components/ui/form/FormScrollView';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { useLocale } from '../../contexts/LocaleContext';
import { useOwnAttendance } from '../../hooks/attendance/useOwnAttendance';
import {
  getRegistrationStep,
  type RegistrationRefusal,
  useRegistration,
} from '../../hooks/attendance/useRegistration';
import { mapQuery } from '../../hooks/common/queryState';
import type { StackScreenProps } from '../../navigation/types';

const REFUSAL_STYLES = {
  notEnrolled: { icon: 'school-outline', tone: 'warning' },
  markedAbsent: { icon: 'close', tone: 'danger' },
  blocked: { icon: 'lock-closed-outline', tone: 'danger' },
  closed: { icon: 'time-outline', tone: 'warning' },
} as const;

function Refusal({ refusal }: { refusal: RegistrationRefusal }): ReactNode {
  const { t } = useTranslation();
  return (
    <RegistrationResult
      {...REFUSAL_STYLES[refusal]}
      title={t(`attendance.register.refusals.${refusal}`)}
      message={attendanceMessages[useLocale()][refusal]}
    />
  );
}

function LoadedScreen({ lesson, module }: AccessInput): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const registration = useRegistration(lesson.id);
  const state = mapQuery(useOwnAttendance(lesson), (ownAttendance) => ({
    ownAttendance,
    step: getRegistrationStep(registration, lesson, ownAttendance),
  }));
  const footer =
    state.data?.step === 'entry' ? (
      <SubmitButton
        label={t('attendance.register.confirm')}
        status={registration.status}
        offlineMessage={t('attendance.register.offline')}
        isDisabled={!registration.canSubmit}
        onPress={registration.submitCode}
      />
    ) : (
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    );

  return (
    <Screen
      title={module.title}
      overline={t('attendance.actions.register')}
      footer={state.data && footer}
    >
      <QueryView query={state} skeleton="detail">
        {({ step, ownAttendance }) => (
          <FormScrollView>
            {step === 'entry' && (
              <CodeEntry lesson={lesson} module={module} registration={registration} />
            )}
            {step === 'done' && ownAttendance && (
              <RegistrationSuccess
                lesson={lesson}
                ownAttendance={ownAttendance}
                acceptedCode={registration.isAccepted ? registration.code : null}
              />
            )}
            {step !== 'entry' && step !== 'done' && <Refusal refusal={step} />}
          </FormScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

export function RegisterAttendanceScreen({
  route,
}: StackScreenProps<'RegisterAttendance'>): ReactNode {
  return (
    <LessonLoader lessonId={route.params.lessonId}>
      {(access) => <LoadedScreen {...access} />}
    </LessonLoader>
  );
}
