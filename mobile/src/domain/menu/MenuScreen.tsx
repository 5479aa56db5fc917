import { errorMessage, MAX_PINNED, type MenuItem } from '@merchant-payments/core';
import type { ReactElement } from 'react';
import { Card, Loaded, Note, ReorderList, Screen } from '@/components';
import { menuTexts } from '@/constants/texts/menu';
import { navigationTexts } from '@/constants/texts/navigation';
import { useCall } from '@/lib/api/hooks';
import { useOnline } from '@/lib/connection';
import { useLanguage } from '@/lib/language';
import { useTexts } from '@/lib/texts';
import { toast } from '@/lib/toast';
import { MenuRow } from './MenuRow';
import { useMenu } from './use-menu';
import { useSaveMenu } from './use-save-menu';

export default function MenuScreen(): ReactElement {
  const t = useTexts(menuTexts);
  const { screens } = useTexts(navigationTexts);
  const language = useLanguage();
  const online = useOnline();
  const prefs = useCall('GET /menu-prefs');
  const menu = useMenu();
  const save = useSaveMenu();
  const pinnedCount = menu.filter(({ pinned }) => pinned).length;

  const togglePin = ({ key, pinned }: MenuItem): void => {
    if (!pinned && pinnedCount >= MAX_PINNED)
      toast.error(errorMessage({ code: 'too_many_pinned' }, language));
    else save({ key, pinned: !pinned });
  };
  const move = (from: number, to: number): void => {
    const key = menu[from]?.key;
    const others = menu.filter((item) => item.key !== key);
    if (key && from !== to) save({ key, after: others[to - 1]?.key ?? null });
  };

  return (
    <Screen
      fixed
      narrow
      title={screens.menu}
      subtitle={prefs.data ? t.subtitle(pinnedCount, MAX_PINNED) : ''}
      query={prefs}
    >
      <Note>{online ? t.hint : t.offline}</Note>
      <Card flush fill>
        <Loaded query={prefs}>
          {() => (
            <ReorderList
              data={menu}
              keyExtractor={({ key }) => key}
              initialNumToRender={menu.length}
              onDragEnd={({ from, to }) => move(from, to)}
              renderItem={({ item, drag, isActive }) => {
                const index = menu.findIndex(({ key }) => key === item.key);
                return (
                  <MenuRow
                    item={item}
                    disabled={!online}
                    isDragged={isActive}
                    onDrag={drag}
                    onPin={() => togglePin(item)}
                    onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
                    onMoveDown={index < menu.length - 1 ? () => move(index, index + 1) : undefined}
                  />
                );
              }}
            />
          )}
        </Loaded>
      </Card>
    </Screen>
  );
}
