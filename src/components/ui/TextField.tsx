import { BORDER_WIDTH, CONTROL_HEIGHT, radii } from '@/src/styles/metrics';
import { useColors } from '@/src/styles/theme';
import { CONTROL_FONT_SCALE, fonts } from '@/src/styles/typography';
import {
    useState,
    type ComponentProps,
    type ReactElement,
    type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

const ACTIVE_BORDER_WIDTH = 2;

export type TextFieldProps = ComponentProps<typeof TextInput> & {
    label: string;
    /** Leaves the label to screen readers, as in a search field. */
    isLabelHidden?: boolean;
    error?: string;
    leading?: ReactNode;
    trailing?: ReactNode;
};

export function TextField({
    label,
    isLabelHidden = false,
    error,
    leading,
    trailing,
    style,
    onBlur,
    ...inputProps
}: TextFieldProps): ReactElement {
    const colors = useColors();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.primary : colors.inputBorder;
    const borderWidth = error || isFocused ? ACTIVE_BORDER_WIDTH : BORDER_WIDTH;

    return (
        <View style={styles.field}>
            {!isLabelHidden && (
                <Text
                    aria-hidden
                    variant='captionBold'
                    color='textSecondary'
                    style={styles.label}
                >
                    {label}
                </Text>
            )}
            <View
                style={[
                    styles.box,
                    {
                        backgroundColor: colors.surface,
                        borderColor: error ? colors.danger : validBorderColor,
                        borderWidth,
                        paddingHorizontal: 18 - borderWidth,
                    },
                ]}
            >
                {leading}
                <TextInput
                    aria-label={label}
                    autoCorrect={false}
                    maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                    placeholderTextColor={colors.placeholder}
                    cursorColor={colors.primary}
                    onFocus={() => setIsFocused(true)}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, { color: colors.text }, style]}
                    {...inputProps}
                />
                {trailing}
            </View>
            {error !== undefined && <ErrorText>{error}</ErrorText>}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 8 },
    label: { marginTop: 4 },
    box: {
        minHeight: CONTROL_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderRadius: radii.input,
    },
    input: {
        flex: 1,
        alignSelf: 'stretch',
        minWidth: 0,
        paddingHorizontal: 0,
        paddingVertical: 8,
        fontFamily: fonts.medium,
        fontSize: 18,
        // The box draws the focus border.
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
