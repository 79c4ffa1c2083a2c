import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { i18n } from '@/i18n';
import { triggerLightHaptic } from '@/lib/ui/haptics';
import { showToast } from '@/lib/ui/toast';

import { useTaskMutation } from './api';
import { buildDoneToggle } from './taskChanges';

/**
 * Returns stable `toggleTask` and `deleteTask` callbacks for the FlashList at `listRef`.
 * `pinnedTaskIds` are the tasks ticked since the screen got focus: they stay under the finger,
 * so a second tap reverses the tick.
 */
export function useTaskActions(listRef) {
  const { mutate: mutateDone } = useTaskMutation();
  const { mutate: mutateDeletion } = useTaskMutation();
  const isMotionReduced = useReducedMotion();
  const [pinnedTaskIds, setPinnedTaskIds] = useState([]);
  useFocusEffect(useCallback(() => () => setPinnedTaskIds([]), []));

  const toggleTask = useCallback(
    (task, membership) => {
      triggerLightHaptic();
      if (!task.done) setPinnedTaskIds((ids) => [...ids, task.id]);
      mutateDone({ ...buildDoneToggle(task), membership });
    },
    [mutateDone],
  );

  const deleteTask = useCallback(
    (task, membership) => {
      function mutateWithAnimation(operation, options) {
        if (!isMotionReduced) {
          listRef.current?.prepareForLayoutAnimationRender();
          LayoutAnimation.easeInEaseOut();
        }
        mutateDeletion({ operation, task, membership }, options);
      }
      const action = {
        label: i18n.t('common.undo'),
        onPress: () => mutateWithAnimation('restore'),
      };
      mutateWithAnimation('delete', {
        onSuccess: () => showToast(i18n.t('tasks.deleted'), { icon: 'trash-2', action }),
      });
    },
    [mutateDeletion, isMotionReduced, listRef],
  );

  return { toggleTask, deleteTask, pinnedTaskIds };
}
