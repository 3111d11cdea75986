import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';

interface DecorativeSvgProps {
  width: number;
  height: number;
  viewBox: string;
  children: ReactNode;
}

/** An SVG root that screen readers and touches skip. Shapes default to unfilled, round strokes. */
export function DecorativeSvg({ children, ...svgProps }: DecorativeSvgProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <Svg {...svgProps}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
