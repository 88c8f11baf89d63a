import { screen } from '@testing-library/react-native';
import { difference } from 'es-toolkit';

const CONTROL_ROLES = /^(button|checkbox|link|radio|searchbox|switch|tab)$/;

function describeControl(element) {
  const componentNames = [];
  for (let node = element; node; node = node.parent) {
    if (typeof node.type === 'function') componentNames.push(node.type.name);
  }
  return componentNames.slice(0, 8).join(' < ');
}

/** Returns the component path of each control on the screen that a screen reader cannot name. */
export function listUnnamedControls() {
  const unnamedControls = difference(
    screen.queryAllByRole(CONTROL_ROLES),
    screen.queryAllByRole(CONTROL_ROLES, { name: /[\p{L}\p{N}]/u }),
  );
  const unnamedInputs = screen.root.findAll(
    ({ type, props }) => type === 'TextInput' && !props['aria-label'],
  );
  return [...unnamedControls, ...unnamedInputs].map(describeControl);
}
