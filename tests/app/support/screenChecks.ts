import { format } from 'node:util';
import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

const violations = new Set();

function isControl({ type, props }) {
  return (
    typeof type === 'string' &&
    (type === 'TextInput' || (props.onClick !== undefined && props.accessible !== false))
  );
}

function hasRoleAndName(element) {
  const { type, props } = element;
  const role = type === 'TextInput' || (props.role ?? props.accessibilityRole);
  const name = props['aria-label'] || props.accessibilityLabel || getText(element);
  return Boolean(role && name);
}

function getText(element) {
  return within(element)
    .queryAllByText(/\S/)
    .map(({ props }) => props.children)
    .join(' ');
}

/** Records each visible control that has no role or no name. */
export function checkControls() {
  screen.UNSAFE_root.findAll(isControl)
    .filter((element) => !hasRoleAndName(element) && !isHiddenFromAccessibility(element))
    .forEach((element) =>
      violations.add(`A ${element.type} control has no role or no name: "${getText(element)}"`),
    );
}

beforeEach(() => {
  violations.clear();
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => violations.add(`console.${level}: ${format(...values)}`));
  }
});

/** Returns the warnings, errors and unlabelled controls of the current test. */
export function listScreenViolations() {
  return [...violations];
}
