import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../../contexts/ThemeContext';
import type { OptionPickerProps } from '../../../services/device/pickers';
import { Button } from '../Button';
import { OptionSheet } from '../OptionSheet';
import { Sheet } from '../Sheet';

function IosOptionPicker({
  title,
  labels,
  selectedIndex,
  onConfirm,
  onDismiss,
}: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [wheelIndex, setWheelIndex] = useState(Math.max(selectedIndex, 0));
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(wheelIndex)} />}
    >
      <Picker
        accessibilityLabel={title}
        selectedValue={String(wheelIndex)}
        onValueChange={(_value, index) => setWheelIndex(index)}
        itemStyle={{ color: colors.text }}
      >
        {labels.map((label, index) => (
          <Picker.Item key={index} label={label} value={String(index)} />
        ))}
      </Picker>
    </Sheet>
  );
}

/**
 * An invisible spinner covers the field, so a tap opens Android's own dialog. TalkBack and a
 * hardware keyboard activate the field's button instead, which sets `isOpen`.
 */
function AndroidOptionPicker({
  isOpen,
  title,
  labels,
  selectedIndex,
  onConfirm,
  onDismiss,
}: OptionPickerProps): ReactNode {
  const { t } = useTranslation();
  const options = labels.map((label, index) => ({ label, value: index }));
  return (
    <>
      <View aria-hidden style={styles.overlay}>
        <Picker
          prompt={title}
          selectedValue={selectedIndex}
          onValueChange={(index) => onConfirm(index)}
          style={styles.spinner}
        >
          {/* A spinner always has a selection, and reports no event when that one is chosen again. */}
          <Picker.Item label={t('common.form.choose')} value={-1} enabled={false} />
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={[selectedIndex]}
          onSelect={onConfirm}
          onClose={onDismiss}
        />
      )}
    </>
  );
}

export function NativeOptionPicker(props: OptionPickerProps): ReactNode {
  if (Platform.OS === 'android') return <AndroidOptionPicker {...props} />;
  return props.isOpen && <IosOptionPicker {...props} />;
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, opacity: 0 },
  spinner: { flex: 1 },
});
