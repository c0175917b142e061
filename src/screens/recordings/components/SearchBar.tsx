import { useTranslation } from 'react-i18next'
import { Pressable, TextInput, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { StarIcon } from '@/components/StarIcon'
import {
  createThemedStyles,
  fonts,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useColors,
} from '@/components/theme'
import { useSizeClass } from '@/components/useSizeClass'

type SearchBarProps = {
  query: string
  isFavouritesOnly: boolean
  onChangeQuery: (query: string) => void
  onChangeFavouritesOnly: (isFavouritesOnly: boolean) => void
  onFocus: () => void
}

export function SearchBar({
  query,
  isFavouritesOnly,
  onChangeQuery,
  onChangeFavouritesOnly,
  onFocus,
}: SearchBarProps) {
  const { t } = useTranslation()
  const { isNarrow } = useSizeClass()
  const colors = useColors()
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <View style={styles.searchIcon}>
          <Icon name="search" size={18} color="muted" />
        </View>
        <TextInput
          role="searchbox"
          aria-label={t('library.list.search')}
          value={query}
          placeholder={t(
            isNarrow ? 'library.list.search' : 'library.list.searchPlaceholder'
          )}
          placeholderTextColor={colors.muted}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onChangeText={onChangeQuery}
          onFocus={onFocus}
          style={[styles.input, query !== '' && styles.inputWithClearButton]}
        />
        {query !== '' && (
          <IconButton
            accessibleName={t('library.list.clearSearch')}
            onPress={() => onChangeQuery('')}
            style={styles.clearButton}
          >
            <Icon name="x" size={18} color="muted" />
          </IconButton>
        )}
      </View>
      <Pressable
        role="switch"
        aria-label={t('library.list.favouritesOnly')}
        aria-checked={isFavouritesOnly}
        onPress={() => onChangeFavouritesOnly(!isFavouritesOnly)}
        style={({ pressed }) => [
          styles.filter,
          isFavouritesOnly && styles.filterOn,
          pressed && styles.filterPressed,
        ]}
      >
        <StarIcon isFilled={isFavouritesOnly} />
      </Pressable>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.wash,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 38,
    borderRadius: radii.field,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 15,
  },
  inputWithClearButton: { paddingRight: MIN_TOUCH_SIZE },
  searchIcon: { position: 'absolute', left: spacing.md },
  clearButton: { position: 'absolute', right: 0 },
  filter: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.field,
  },
  filterOn: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  filterPressed: { backgroundColor: colors.brandTintPressed },
}))
