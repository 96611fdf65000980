import {Icon} from './Icon';
import {ListRow, type ListRowProps} from './ListRow';

interface OptionRowProps
  extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionIcon({isSelected}: {isSelected: boolean}) {
  return isSelected ? (
    <Icon name="check-circle" size={26} color="success" />
  ) : (
    <Icon name="circle-outline" size={26} color="control-off" />
  );
}

export function OptionRow({isSelected, ...rowProps}: OptionRowProps) {
  return (
    <ListRow
      {...rowProps}
      aria-checked={isSelected}
      trailing={<SelectionIcon isSelected={isSelected} />}
    />
  );
}
