import type { ComponentType, ReactElement } from 'react';
import Svg from 'react-native-svg';
import type {
  EmblemId,
  IllustrationId,
} from '../../../../libs/content/illustration-ids';
import { Emblem } from './emblems/Emblem';
import { Sajdah, Sitting } from './steps/FloorPostures';
import { Standing, Takbir } from './steps/FrontPostures';
import { Qunut, Ruku, WitrQunut } from './steps/ProfilePostures';
import {
  TayammumForehead,
  TayammumLeftHand,
  TayammumRightHand,
  TayammumStrike,
} from './steps/TayammumSteps';
import {
  WuduFace,
  WuduIntention,
  WuduLeftArm,
  WuduRightArm,
} from './steps/WuduWashingSteps';
import { WuduFeet, WuduHead } from './steps/WuduWipingSteps';

const STEP_DRAWINGS: Record<IllustrationId, ComponentType> = {
  'posture-standing': Standing,
  'posture-takbir': Takbir,
  'posture-ruku': Ruku,
  'posture-sajdah': Sajdah,
  'posture-sitting': Sitting,
  'posture-qunut': Qunut,
  'posture-witr-qunut': WitrQunut,
  'wudu-intention': WuduIntention,
  'wudu-face': WuduFace,
  'wudu-right-arm': WuduRightArm,
  'wudu-left-arm': WuduLeftArm,
  'wudu-head': WuduHead,
  'wudu-feet': WuduFeet,
  'tayammum-strike': TayammumStrike,
  'tayammum-forehead': TayammumForehead,
  'tayammum-right-hand': TayammumRightHand,
  'tayammum-left-hand': TayammumLeftHand,
};

interface IllustrationProps {
  id: IllustrationId | EmblemId;
  size: number;
}

function isStepId(id: IllustrationId | EmblemId): id is IllustrationId {
  return id in STEP_DRAWINGS;
}

/** Decorative. It must not be mirrored in right-to-left layouts, because the steps distinguish right from left. */
export function Illustration({ id, size }: IllustrationProps): ReactElement {
  if (!isStepId(id)) {
    return <Emblem id={id} size={size} />;
  }
  const Drawing = STEP_DRAWINGS[id];
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200">
      <Drawing />
    </Svg>
  );
}
