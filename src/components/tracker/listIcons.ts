import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Tag from 'lucide-react-native/icons/tag';

import type { EntryList } from '@/types/tracker';

export const LIST_ICONS: Record<EntryList, LucideIcon> = {
  tags: Tag,
  challenges: CloudRain,
  helps: HandHeart,
};
