import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Divider } from './Divider';
import { Panel } from './Panel';

interface RowGroupProps {
  children: ReactNode;
  /** `plain` leaves out the panel around the rows. */
  variant?: 'panel' | 'plain';
  style?: StyleProp<ViewStyle>;
}

/** Stacks detail, menu or option rows, with a divider between its direct children. */
export function RowGroup({ children, variant = 'panel', style }: RowGroupProps): ReactElement {
  const Container = variant === 'panel' ? Panel : View;
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Container style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({ group: { alignSelf: 'stretch', paddingVertical: 0 } });
