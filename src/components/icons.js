// Imported one by one: Metro would bundle the whole set from the package's index.
export { default as ArrowDownIcon } from 'lucide-react-native/icons/arrow-down';
export { default as ArrowLeftIcon } from 'lucide-react-native/icons/arrow-left';
export { default as ArrowRightLeftIcon } from 'lucide-react-native/icons/arrow-right-left';
export { default as ArrowUpIcon } from 'lucide-react-native/icons/arrow-up';
export { default as BottleWineIcon } from 'lucide-react-native/icons/bottle-wine';
export { default as CalendarIcon } from 'lucide-react-native/icons/calendar';
export { default as CheckIcon } from 'lucide-react-native/icons/check';
export { default as ChevronDownIcon } from 'lucide-react-native/icons/chevron-down';
export { default as ChevronRightIcon } from 'lucide-react-native/icons/chevron-right';
export { default as CircleCheckIcon } from 'lucide-react-native/icons/circle-check';
export { default as CircleXIcon } from 'lucide-react-native/icons/circle-x';
export { default as DropletIcon } from 'lucide-react-native/icons/droplet';
export { default as EllipsisIcon } from 'lucide-react-native/icons/ellipsis';
export { default as MinusIcon } from 'lucide-react-native/icons/minus';
export { default as NotebookPenIcon } from 'lucide-react-native/icons/notebook-pen';
export { default as PencilIcon } from 'lucide-react-native/icons/pencil';
export { default as PlusIcon } from 'lucide-react-native/icons/plus';
export { default as RouteIcon } from 'lucide-react-native/icons/route';
export { default as SearchIcon } from 'lucide-react-native/icons/search';
export { default as ShareIcon } from 'lucide-react-native/icons/share';
export { default as StarIcon } from 'lucide-react-native/icons/star';
export { default as TrashIcon } from 'lucide-react-native/icons/trash';
export { default as TriangleAlertIcon } from 'lucide-react-native/icons/triangle-alert';
export { default as XIcon } from 'lucide-react-native/icons/x';

/** @typedef {import('lucide-react-native').LucideIcon} Icon */
