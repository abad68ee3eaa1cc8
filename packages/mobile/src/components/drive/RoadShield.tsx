// A route number as its highway sign, followed by its direction.
import { formatRoadRef, type RoadRef } from '@throughline/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { FONTS, SIGN_COLORS } from '../../theme/theme';
import { AppText } from '../common/AppText';

const SHIELD_HEIGHT = 32;
const INTERSTATE_OUTLINE =
  'M5 2q6 2.5 11 0q5 2.5 11 0c6 11 3 23-11 28.5C2 25-1 13 5 2z';
const INTERSTATE_CROWN =
  'M5 2q6 2.5 11 0q5 2.5 11 0q1.7 3.3 2.5 6.5h-27Q3.3 5.3 5 2z';
const US_OUTLINE =
  'M6 1q5 3 10 0q5 3 10 0l5 5c-4 5 0 9 0 14c0 9-11 6-15 11.5C12 26 1 29 1 20c0-5 4-9 0-14z';

export function RoadShield({ roadRef }: { roadRef: RoadRef }): ReactNode {
  const { tw } = useTheme();
  const suffix = [roadRef.qualifier, roadRef.direction]
    .filter(Boolean)
    .join(' ');
  return (
    <View
      aria-label={formatRoadRef(roadRef)}
      style={tw`flex-row items-center gap-1.5`}
    >
      {roadRef.network === 'interstate' || roadRef.network === 'us' ? (
        <FederalShield roadRef={roadRef} />
      ) : (
        <PlateShield roadRef={roadRef} />
      )}
      {suffix !== '' && (
        <AppText variant="subtitle" color="white" maxFontSizeMultiplier={1.2}>
          {suffix}
        </AppText>
      )}
    </View>
  );
}

function FederalShield({
  roadRef: { network, number },
}: {
  roadRef: RoadRef;
}): ReactNode {
  const { tw } = useTheme();
  const isInterstate = network === 'interstate';
  const width = number.length > 2 ? 42 : SHIELD_HEIGHT;
  return (
    <View
      style={[
        tw`items-center justify-center`,
        { width, height: SHIELD_HEIGHT },
      ]}
    >
      <View style={tw`absolute inset-0`}>
        <Svg
          width={width}
          height={SHIELD_HEIGHT}
          viewBox="0 0 32 32"
          preserveAspectRatio="none"
        >
          <Path
            d={isInterstate ? INTERSTATE_OUTLINE : US_OUTLINE}
            fill={isInterstate ? SIGN_COLORS.blue : SIGN_COLORS.white}
          />
          {isInterstate && <Path d={INTERSTATE_CROWN} fill={SIGN_COLORS.red} />}
          {isInterstate && (
            <Path
              d={INTERSTATE_OUTLINE}
              fill="none"
              stroke={SIGN_COLORS.white}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      <ShieldText
        text={number}
        color={isInterstate ? SIGN_COLORS.white : SIGN_COLORS.black}
        paddingTop={isInterstate ? 3 : 0}
      />
    </View>
  );
}

/** States have their own shapes, so the plate names the prefix instead. */
function PlateShield({
  roadRef: { prefix, number },
}: {
  roadRef: RoadRef;
}): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`h-7 justify-center rounded-md px-1.5`,
        { backgroundColor: SIGN_COLORS.white },
      ]}
    >
      <ShieldText
        text={`${prefix} ${number}`}
        color={SIGN_COLORS.black}
        paddingTop={0}
      />
    </View>
  );
}

function ShieldText({
  text,
  color,
  paddingTop,
}: {
  text: string;
  color: string;
  paddingTop: number;
}): ReactNode {
  return (
    <AppText
      variant="label"
      allowFontScaling={false}
      style={{
        fontFamily: FONTS.bold,
        fontSize: 15,
        letterSpacing: -0.4,
        color,
        paddingTop,
      }}
    >
      {text}
    </AppText>
  );
}
