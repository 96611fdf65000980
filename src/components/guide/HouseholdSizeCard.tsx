import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../ui/AppText';
import {Card} from '../ui/Card';
import {Icon, type IconName} from '../ui/Icon';

interface StepButtonProps {
  icon: IconName;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({icon, label, isDisabled, onPress}: StepButtonProps) {
  const opacityClass = isDisabled ? 'opacity-40' : '';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full bg-accent active:opacity-70 ${opacityClass}`}>
      <Icon name={icon} size={26} color="on-accent" />
    </Pressable>
  );
}

interface HouseholdSizeCardProps {
  size: number;
  maxSize: number;
  onChange: (size: number) => void;
}

export function HouseholdSizeCard({
  size,
  maxSize,
  onChange,
}: HouseholdSizeCardProps) {
  const {t} = useTranslation();
  return (
    <Card variant="featured" className="gap-1">
      <AppText variant="caption" tone="on-featured-muted">
        {t('guide.limits.householdSizeHint')}
      </AppText>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText
          aria-live="polite"
          variant="title"
          tone="on-featured"
          className="shrink">
          {t('guide.limits.householdSize', {count: size})}
        </AppText>
        <View className="flex-row gap-2.5">
          <StepButton
            icon="minus"
            label={t('guide.limits.decreaseSize')}
            isDisabled={size <= 1}
            onPress={() => onChange(size - 1)}
          />
          <StepButton
            icon="plus"
            label={t('guide.limits.increaseSize')}
            isDisabled={size >= maxSize}
            onPress={() => onChange(size + 1)}
          />
        </View>
      </View>
    </Card>
  );
}
