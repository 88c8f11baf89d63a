import { screen, within } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|checkbox|link|radio|searchbox|switch|tab)$/;
/** An icon is also text, but its character is neither a letter nor a digit. */
const NAME_PATTERN = /[\p{L}\p{N}]/u;

function hasName(control) {
  const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
  if (label) return NAME_PATTERN.test(label);
  return within(control).queryAllByText(NAME_PATTERN).length > 0;
}

function describeControl(element) {
  const componentNames = [];
  for (let node = element; node; node = node.parent) {
    if (typeof node.type === 'function') componentNames.push(node.type.name);
  }
  return componentNames.slice(0, 8).join(' < ');
}

/** Returns the component path of each control on the screen that a screen reader cannot name. */
export function listUnnamedControls() {
  const unnamedControls = screen
    .queryAllByRole(CONTROL_ROLES)
    .filter((control) => !hasName(control));
  const unnamedInputs = screen.root.findAll(
    ({ type, props }) => type === 'TextInput' && !props['aria-label'],
  );
  return [...unnamedControls, ...unnamedInputs].map(describeControl);
}
