import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../../hooks/common/useSubmitForm';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { FooterNote } from '../FooterNote';
import { Screen, type ScreenProps } from '../Screen';
import { SubmitButton } from '../SubmitButton';
import { FormScrollView } from './FormScrollView';

interface FormScreenProps extends Omit<ScreenProps, 'footer'> {
  form: FormStatus;
  submitLabel: string;
  /** States the consequence of saving, above the button. */
  footerNote?: string;
}

/** A screen of fields. It closes once `form` is saved, and asks before discarding edits. */
export function FormScreen({
  form,
  submitLabel,
  footerNote,
  children,
  ...screenProps
}: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.isDirty && !form.isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  function discardEdits(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          {footerNote !== undefined && <FooterNote>{footerNote}</FooterNote>}
          <SubmitButton status={form} label={submitLabel} onPress={form.submitForm} />
        </>
      }
    >
      <FormScrollView>{children}</FormScrollView>
      {blockedAction && (
        <ConfirmationSheet
          title={t('common.form.discardTitle')}
          message={t('common.form.discardMessage')}
          confirmLabel={t('common.form.discard')}
          dismissLabel={t('common.form.keepEditing')}
          onConfirm={() => discardEdits(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Screen>
  );
}
