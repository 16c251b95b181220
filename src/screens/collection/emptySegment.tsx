import type { ReactNode } from "react";

import { Illustration } from "@/components/fragrance/illustration";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/emptyState";
import { formatCount } from "@/lib/numberFormat";

import { type CollectionOptionsProps, SEGMENT_LABELS, SEGMENTS } from "./collectionOptions";

/** Leaves the action visible below the controls, on a short screen or above the keyboard. */
const ARTWORK_HEIGHT = 88;

interface EmptySegmentProps extends CollectionOptionsProps {
  onAdd: (name?: string) => void;
}

const NoSearchMatch = ({ options, getCount, onChange, onAdd }: EmptySegmentProps): ReactNode => {
  const query = options.query.trim();
  const matchingSegment = SEGMENTS.find((segment) => getCount(segment) > 0);
  const artwork = <Illustration name="noMatch" height={ARTWORK_HEIGHT} />;

  if (matchingSegment !== undefined) {
    const segmentLabel = SEGMENT_LABELS[matchingSegment];
    return (
      <EmptyState
        artwork={artwork}
        title={`No match in ${SEGMENT_LABELS[options.segment]}`}
        message={`Found ${formatCount(getCount(matchingSegment), "fragrance")} in ${segmentLabel}.`}
      >
        <Button
          label={`Show ${segmentLabel}`}
          onPress={() => onChange({ segment: matchingSegment })}
        />
      </EmptyState>
    );
  }
  if (options.isFavoritesOnly) {
    return (
      <EmptyState
        artwork={artwork}
        title="No match"
        message={`None of your favorites matches “${query}”.`}
      >
        <Button
          label="Search all fragrances"
          onPress={() => onChange({ isFavoritesOnly: false })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      artwork={artwork}
      title="No match"
      message={`Nothing in your collection matches “${query}”.`}
    >
      <Button icon="add" label="Add it" onPress={() => onAdd(query)} />
    </EmptyState>
  );
};

/** Explains why the selected segment lists nothing, in a collection that is not empty. */
export const EmptySegment = (props: EmptySegmentProps): ReactNode => {
  const { options, onChange, onAdd } = props;
  if (options.query.trim() !== "") {
    return <NoSearchMatch {...props} />;
  }
  if (options.isFavoritesOnly) {
    return (
      <EmptyState
        artwork={<Illustration name="favorite" height={ARTWORK_HEIGHT} />}
        title="No favorites here"
        message="Tap the heart on a fragrance to keep it close."
      >
        <Button label="Show all fragrances" onPress={() => onChange({ isFavoritesOnly: false })} />
      </EmptyState>
    );
  }
  if (options.segment === "to_test") {
    return (
      <EmptyState
        artwork={<Illustration name="samples" height={ARTWORK_HEIGHT} />}
        title="Nothing to test"
        message="Keep the scents you are curious about here, apart from the ones you own."
      >
        <Button icon="add" label="Add one to test" onPress={() => onAdd()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      artwork={<Illustration name="collection" height={ARTWORK_HEIGHT} />}
      title="Nothing owned yet"
      message="Bottles, decants and samples that you own are listed here."
    >
      <Button icon="add" label="Add one you own" onPress={() => onAdd()} />
      <Button label="Show All" variant="outline" onPress={() => onChange({ segment: "all" })} />
    </EmptyState>
  );
};
