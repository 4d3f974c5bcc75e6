/** Behaviours of a phone that react-native-web lacks. */
import {useLayoutEffect, useRef, type ReactNode, type Ref} from 'react';
import {
  Appearance,
  BackHandler,
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  View,
  type TextProps,
  type ViewProps,
} from 'react-native';

type RenderFunction<Props> = (props: Props, ref: Ref<HTMLElement>) => ReactNode;

const DEFAULT_FONT_SIZE = 14;

/** `component` must be a `forwardRef` component, as the primitives of react-native-web are. */
function wrapRender<Props>(
  component: unknown,
  wrap: (render: RenderFunction<Props>) => RenderFunction<Props>,
): void {
  const target = component as {render: RenderFunction<Props>};
  target.render = wrap(target.render);
}

/** The Escape key acts as Android's back button for the app's own handlers. */
export function emulateBackButton(): void {
  const handlers = new Set<() => boolean | null | undefined>();
  BackHandler.addEventListener = (_eventName, handler) => {
    const backHandler = handler as () => boolean;
    handlers.add(backHandler);
    return {remove: () => void handlers.delete(backHandler)};
  };
  addEventListener('keydown', event => {
    if (event.key === 'Escape' && !document.querySelector('dialog')) {
      [...handlers].reverse().some(handler => handler());
    }
  });
}

/**
 * Reports scheme changes from a media query that nothing reads. Chromium drops
 * the `change` event of a query whose `matches` is read first, and
 * react-native-web reads its own query on every render.
 */
export function watchColourScheme(): void {
  const query = matchMedia('(prefers-color-scheme: dark)');
  Object.assign(Appearance, {
    addChangeListener(listener: (preferences: {colorScheme: string}) => void) {
      const handleChange = ({matches}: MediaQueryListEvent) =>
        listener({colorScheme: matches ? 'dark' : 'light'});
      query.addEventListener('change', handleChange);
      return {remove: () => query.removeEventListener('change', handleChange)};
    },
  });
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
    : 1;
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  const scaledStyle = {
    ...(fontSize && {fontSize: fontSize * scale}),
    ...(lineHeight && {lineHeight: lineHeight * scale}),
  };
  return {...props, style: [style, scaledStyle]};
}

/** Shrinks a single line until it fits, as `adjustsFontSizeToFit` does. */
function useShrinkToFit({
  adjustsFontSizeToFit,
  minimumFontScale = 0.1,
  style,
}: TextProps) {
  const elementRef = useRef<HTMLElement | null>(null);
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!adjustsFontSizeToFit || !element) {
      return;
    }
    const fitText = () => {
      const fullSize = StyleSheet.flatten(style)?.fontSize ?? DEFAULT_FONT_SIZE;
      for (let scale = 1; scale >= minimumFontScale; scale -= 0.02) {
        element.style.fontSize = `${fullSize * scale}px`;
        if (element.scrollWidth <= element.clientWidth) {
          break;
        }
      }
    };
    const observer = new ResizeObserver(() => requestAnimationFrame(fitText));
    observer.observe(element.parentElement ?? element);
    fitText();
    return () => observer.disconnect();
  });
  return elementRef;
}

export function emulateTextScaling(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
  wrapRender<TextProps>(
    TextInput,
    render => (props, ref) => render(scaleText(props, fontScale), ref),
  );
  wrapRender<TextProps>(
    Text,
    render =>
      function ScaledText(props, ref) {
        const scaledProps = scaleText(props, fontScale);
        const elementRef = useShrinkToFit(scaledProps);
        return render(
          scaledProps,
          props.adjustsFontSizeToFit ? elementRef : ref,
        );
      },
  );
}

/** Writes `hitSlop` to the DOM as `data-hit-slop="width height"`, for the touch target check. */
export function exposeHitSlop(): void {
  wrapRender<ViewProps & {dataSet?: object}>(View, render => (props, ref) => {
    const {hitSlop} = props;
    if (!hitSlop) {
      return render(props, ref);
    }
    const {
      left = 0,
      right = 0,
      top = 0,
      bottom = 0,
    } = typeof hitSlop === 'number'
      ? {left: hitSlop, right: hitSlop, top: hitSlop, bottom: hitSlop}
      : hitSlop;
    const dataSet = {
      ...props.dataSet,
      hitSlop: `${left + right} ${top + bottom}`,
    };
    return render({...props, dataSet}, ref);
  });
}
