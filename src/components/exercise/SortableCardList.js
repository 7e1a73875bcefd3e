import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useTheme } from 'styled-components/native';

import useHaptics from '../../hooks/useHaptics';
import StepCard from './StepCard';

/** The list's pan gesture must yield to scrolling until a card is lifted, and then follow at once. */
const SCROLL_ACTIVATION_DISTANCE = 24;
const DRAG_ACTIVATION_DISTANCE = 5;
const LONG_PRESS_DELAY_MS = 200;
const ACTION_OFFSETS = { moveUp: -1, moveDown: 1 };

/**
 * The list reports a drop only when its spring ends. Reanimated 4 ignores the list's own rest thresholds, and its
 * default energyThreshold would delay the new order until well after the card looks still.
 */
const DROP_SPRING_CONFIG = { energyThreshold: 1e-4 };

const HANDLE_STYLE = { position: 'absolute', top: 0, right: 0, bottom: 0, width: 56, touchAction: 'none' };

function swapEntries(order, firstPosition, secondPosition) {
  const swappedOrder = [...order];
  swappedOrder[firstPosition] = order[secondPosition];
  swappedOrder[secondPosition] = order[firstPosition];
  return swappedOrder;
}

/**
 * The only user of react-native-draggable-flatlist. order holds indices into cards. A card moves by its
 * handle, a long press, an accessibility action, or a tap on it and on the card to swap it with.
 * Passing correctOrder marks each position and locks the list.
 */
export default function SortableCardList({ cards, order, correctOrder, header, footer, onChange }) {
  const { t } = useTranslation('exercise');
  const { shadows, spacing } = useTheme();
  const playHaptic = useHaptics();
  const [selectedPosition, setSelectedPosition] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  const listRef = useRef(null);
  const isLocked = correctOrder !== undefined;
  const liftedStyle = { boxShadow: shadows.raised };

  function moveCard(position, targetPosition) {
    onChange(swapEntries(order, position, targetPosition));
    setSelectedPosition(null);
    AccessibilityInfo.announceForAccessibility(
      t('order.moved', { number: targetPosition + 1, cardCount: order.length }),
    );
  }

  function selectCard(position) {
    playHaptic('selection');
    if (selectedPosition === null) setSelectedPosition(position);
    else if (selectedPosition === position) setSelectedPosition(null);
    else moveCard(selectedPosition, position);
  }

  function beginDrag() {
    playHaptic('selection');
    setSelectedPosition(null);
    setIsDragging(true);
  }

  function endDrag({ data }) {
    setIsDragging(false);
    onChange(data);
  }

  // The feedback panel shortens the list, which could leave only its header in view.
  function scrollToCards() {
    if (isLocked) listRef.current?.scrollToEnd({ animated: false });
  }

  function getStatus(position, isLifted) {
    if (isLocked) return order[position] === correctOrder[position] ? 'correct' : 'wrong';
    return isLifted || position === selectedPosition ? 'selected' : 'idle';
  }

  function getActions(position) {
    return Object.keys(ACTION_OFFSETS)
      .filter((name) => !isLocked && position + ACTION_OFFSETS[name] in order)
      .map((name) => ({ name, label: t(`order.${name}`) }));
  }

  function renderCard({ item: cardIndex, drag, isActive }) {
    const position = order.indexOf(cardIndex);
    return (
      <View style={{ paddingBottom: spacing.sm, transform: [{ rotate: isActive ? '-1deg' : '0deg' }] }}>
        <StepCard
          role="button"
          aria-checked={undefined}
          aria-selected={position === selectedPosition}
          accessibilityActions={getActions(position)}
          onAccessibilityAction={({ nativeEvent }) =>
            moveCard(position, position + ACTION_OFFSETS[nativeEvent.actionName])
          }
          card={cards[cardIndex]}
          number={position + 1}
          status={getStatus(position, isActive)}
          icon={isLocked ? undefined : 'reorder-three-outline'}
          style={isActive ? liftedStyle : undefined}
          disabled={isLocked}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onPress={() => selectCard(position)}
          onLongPress={drag}
        />
        {!isLocked && <Pressable aria-hidden tabIndex={-1} style={HANDLE_STYLE} onPressIn={drag} />}
      </View>
    );
  }

  return (
    <DraggableFlatList
      ref={listRef}
      data={order}
      keyExtractor={String}
      renderItem={renderCard}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      activationDistance={isDragging ? DRAG_ACTIVATION_DISTANCE : SCROLL_ACTIVATION_DISTANCE}
      animationConfig={DROP_SPRING_CONFIG}
      alwaysBounceVertical={false}
      containerStyle={{ flex: 1 }}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}
      onContainerLayout={scrollToCards}
      onDragBegin={beginDrag}
      onDragEnd={endDrag}
    />
  );
}
