import { AppText } from '@/components/AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText variant="label" color="textSecondary" role="heading">
      {children}
    </AppText>
  );
}
