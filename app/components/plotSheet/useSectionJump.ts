import type {SectionName} from '@lopin/domain/sheet';
import {useRef} from 'react';
import type {ScrollView, View} from 'react-native';
import {space} from '../../styles/tokens';

export const useSectionJump = () => {
  const scrollRef = useRef<ScrollView>(null);
  const pageRef = useRef<View>(null);
  const cards = useRef<Partial<Record<SectionName, View | null>>>({});

  return {
    scrollRef,
    pageRef,
    anchor: (name: SectionName) => (card: View | null) => {
      cards.current[name] = card;
    },
    // Measured at the tap, since cards move as those above them load.
    jumpTo: (name: SectionName) =>
      pageRef.current &&
      cards.current[name]?.measureLayout(pageRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({y: top - space.sm}),
      ),
  };
};
