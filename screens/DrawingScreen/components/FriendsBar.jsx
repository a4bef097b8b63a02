// The five friends.

import { memo } from 'react';
import Animated from 'react-native-reanimated';

import { FriendPicture, Hat } from '../../../components/art/FriendPicture';
import { animation, fades } from '../../../components/motion';
import { HINT_MS } from '../../../components/PictureButton/HoldRing';
import { common } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { useLook } from '../../../context/LookContext';
import { useCue, useToyState } from '../../../context/ToyContext';
import { HINT } from '../../../engine/cues';
import { FRIEND_IDS } from '../../../engine/friends';
import { useFigure } from '../hooks/useFigure';
import { BarButton } from './BarButton';
import { WaitingDots } from './WaitingDots';

const STATE_LABELS = { untrained: 'untrained', inSchool: 'in school', trained: 'trained' };

// The hat lands as the hint's ring comes full.
const ABOVE = { opacity: 0, transform: [{ translateY: '-45%' }] };
const ON = { opacity: 1, transform: [{ translateY: '0%' }] };
const DIPPING_ON = animation({ 0: ABOVE, 45: ON, 80: ON, 100: ABOVE }, HINT_MS);
const FADING_ON = animation(fades(0, 1, 1, 1, 0), HINT_MS);

/** Shows what holding gives. */
function HatHint({ id, size }) {
  const { reducedMotion } = useLook();
  const hint = useCue(id, HINT);
  return (
    hint && (
      <Animated.View
        key={hint.count}
        testID={`hat-hint-${id}`}
        style={[common.overlay, { opacity: 0 }, reducedMotion ? FADING_ON : DIPPING_ON]}
      >
        <Hat size={size} />
      </Animated.View>
    )
  );
}

function Portrait({ id, state, size }) {
  return <FriendPicture id={id} state={state} size={size} figure={useFigure(id)} />;
}

function FriendButton({ id }) {
  const { colors } = useLook();
  const { size } = useLayout();
  const state = useToyState(({ friends }) => friends[id].state);
  return (
    <BarButton
      id={id}
      detail={STATE_LABELS[state]}
      tone={state === 'inSchool' && { backgroundColor: colors.green }}
      ringColor={state === 'inSchool' ? colors.amber : colors.green}
      marks={<WaitingDots id={id} size={size} />}
    >
      <Portrait id={id} state={state} size={size} />
      {state === 'untrained' && <HatHint id={id} size={size} />}
    </BarButton>
  );
}

export const FriendsBar = memo(function FriendsBar() {
  return FRIEND_IDS.map((id) => <FriendButton key={id} id={id} />);
});
