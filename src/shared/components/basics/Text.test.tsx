import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../theme/tokens';
import { Span, Text } from './Text';

const styleOf = (text: string) => StyleSheet.flatten(screen.getByText(text).props.style);

describe('text', () => {
  it('takes its size and family from the variant, and its colour from the tone', () => {
    render(
      <Text variant="title" tone="danger">
        Leave
      </Text>,
    );
    expect(styleOf('Leave')).toEqual({
      fontSize: 28,
      lineHeight: 36,
      fontFamily: fonts.display,
      color: colors.danger,
    });
  });

  it('is made bold by its family, never by a weight', () => {
    render(<Text weight="bold">General</Text>);
    expect(styleOf('General')).toMatchObject({ fontFamily: fonts.bold });
    expect(styleOf('General')).not.toHaveProperty('fontWeight');
  });

  it('lets a span inherit all that it does not set', () => {
    render(<Span tone="knock">pizza</Span>);
    expect(styleOf('pizza')).toEqual({ color: colors.knock });
  });
});
