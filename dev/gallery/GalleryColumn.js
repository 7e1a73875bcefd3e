import styled from 'styled-components/native';

import AppText from '../../src/components/ui/AppText';

/** A column as wide as the smallest supported phone, with a screen's margins. */
export default function GalleryColumn({ title, children }) {
  return (
    <Container>
      <AppText variant="caption" color="textMuted">
        {title}
      </AppText>
      {children}
    </Container>
  );
}

const Container = styled.View(({ theme }) => ({
  width: 320,
  gap: theme.spacing.md,
  padding: theme.spacing.lg,
  backgroundColor: theme.colors.background,
}));
