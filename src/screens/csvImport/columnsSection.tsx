import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { Icon } from "@/components/ui/icon";
import { MenuRow } from "@/components/ui/menuRow";
import { type MenuItem, MenuSheet } from "@/components/ui/menuSheet";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import type { CsvReview, FieldMatch } from "@/store/useCsvReview";

const NO_COLUMN_LABEL = "None";

/** Each field with the column that fills it, which the user can change. */
export const ColumnsSection = ({ review }: { review: CsvReview }): ReactNode => {
  const { columns, fieldMatches, selectColumn } = review;
  const [openMatch, setOpenMatch] = useState<FieldMatch | null>(null);
  const unusedHeaders = columns
    .filter(
      (column) =>
        column.sample !== undefined && !fieldMatches.some((match) => match.column === column),
    )
    .map((column) => column.header);

  const listColumnOptions = (match: FieldMatch): MenuItem[] =>
    [...columns, undefined].map((column) => ({
      label: column?.header ?? NO_COLUMN_LABEL,
      description: column?.sample,
      isSelected: column?.columnIndex === match.column?.columnIndex,
      onPress: () => selectColumn(match.field, column?.columnIndex),
    }));

  return (
    <Section title="Columns" hint="Tap to change">
      <View className="gap-3">
        {unusedHeaders.length > 0 && (
          <Notice icon="eye-off-outline" message={`Not imported: ${unusedHeaders.join(", ")}`} />
        )}
        <Card>
          {fieldMatches.map((match, index) => (
            <Fragment key={match.field}>
              {index > 0 && <Divider />}
              <MenuRow
                label={match.label}
                description={match.column?.sample}
                value={match.column ? `“${match.column.header}”` : NO_COLUMN_LABEL}
                trailing={<Icon name="chevron-forward" size={18} tone="inactive" />}
                onPress={() => setOpenMatch(match)}
              />
            </Fragment>
          ))}
        </Card>
      </View>
      {openMatch && (
        <MenuSheet
          title={`Column for ${openMatch.label}`}
          items={listColumnOptions(openMatch)}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </Section>
  );
};
