import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type licences from '@/assets/licences.json'
import { Icon } from '@/components/Icon'
import { PressableRow } from '@/components/PressableRow'
import { Section } from '@/components/Section'
import { Typography } from '@/components/Typography'

type LicenceSectionProps = { licence: (typeof licences)[number] }

export function LicenceSection({ licence }: LicenceSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false)
  return (
    <Section>
      <PressableRow
        role="button"
        aria-label={licence.name}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.summary}>
          <Typography variant="rowTitle">{licence.name}</Typography>
          <Typography variant="caption" color="muted" numberOfLines={1}>
            {licence.components.map(({ name }) => name).join(', ')}
          </Typography>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="muted"
        />
      </PressableRow>
      {isExpanded &&
        licence.components.map(({ name, notice }) => (
          <View key={name} accessible>
            <Typography variant="captionLabel">{name}</Typography>
            <Typography variant="caption" color="muted">
              {notice}
            </Typography>
          </View>
        ))}
      {isExpanded &&
        licence.paragraphs.map((paragraph, index) => (
          <Typography key={index} variant="caption">
            {paragraph}
          </Typography>
        ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
})
