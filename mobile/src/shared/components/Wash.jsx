import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

/** Soft glows behind a screen. Each is { color, opacity, x, y, radius }, placed in fractions of the box. */
export default function Wash({ glows, className }) {
  const id = useId().replace(/\W/g, "");
  return (
    <View aria-hidden className={`pointer-events-none absolute inset-x-0 top-0 ${className}`}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          {glows.map(({ color, opacity, x, y, radius }, place) => (
            <RadialGradient
              key={place}
              id={`${id}${place}`}
              cx={x}
              cy={y}
              r={radius}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.4} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {glows.map((_, place) => (
          <Rect key={place} width={1} height={1} fill={`url(#${id}${place})`} />
        ))}
      </Svg>
    </View>
  );
}
