import {
  createContext,
  use,
  useMemo,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import type {
  ScaledSize,
  TextInputProps,
  TextProps,
  TextStyle,
} from 'react-native';
import * as web from 'react-native-web';
import { switches } from '../simulator/switches.ts';

// react-native-web has no font scale. These three add it, by React Native's rules.

const DEFAULT_FONT_SIZE = 14;

type Scalable = Pick<
  TextProps,
  'style' | 'allowFontScaling' | 'maxFontSizeMultiplier'
>;

const InsideText = createContext(false);

function useFontScale(): number {
  return useSyncExternalStore(
    switches.subscribe,
    () => switches.get().textScale,
  );
}

function useScaledStyle(props: Scalable): Scalable['style'] {
  const scale = Math.min(
    useFontScale(),
    props.maxFontSizeMultiplier || Infinity,
  );
  if (scale === 1 || props.allowFontScaling === false) {
    return props.style;
  }
  const ownDefault = use(InsideText) ? undefined : DEFAULT_FONT_SIZE;
  const { fontSize = ownDefault, lineHeight }: TextStyle =
    web.StyleSheet.flatten(props.style) ?? {};
  return [
    props.style,
    fontSize !== undefined && { fontSize: fontSize * scale },
    lineHeight !== undefined && { lineHeight: lineHeight * scale },
  ];
}

export function Text({ children, ...props }: TextProps): ReactElement {
  return (
    <web.Text {...props} style={useScaledStyle(props)}>
      <InsideText value>{children}</InsideText>
    </web.Text>
  );
}

export const TextInput = Object.assign(
  function TextInput(props: TextInputProps): ReactElement {
    return <web.TextInput {...props} style={useScaledStyle(props)} />;
  },
  { State: web.TextInput.State },
);

export function useWindowDimensions(): ScaledSize {
  const size = web.useWindowDimensions();
  const fontScale = useFontScale();
  return useMemo(() => ({ ...size, fontScale }), [size, fontScale]);
}
