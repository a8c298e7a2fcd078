import { useScrollToTop } from "@react-navigation/native"
import { type ReactNode, useRef } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { homeQuery } from "@/api/home-query"
import { useRecordQuery } from "@/api/queries"
import { Hero, HeroScreen } from "@/components/ui/hero"
import { QueryBanner, QueryFallback, useRefreshControl } from "@/components/ui/query-states"
import { AttentionLinks } from "./attention-links"
import { HomeFigure } from "./home-figure"
import { HomeHeader } from "./home-header"
import { HomeSections } from "./home-sections"
import { SetupSteps } from "./setup-steps"

export function HomeScreen(): ReactNode {
  const query = useRecordQuery(homeQuery)
  const refreshControl = useRefreshControl(query.refetch, useSafeAreaInsets().top)
  const home = query.data
  const scrollRef = useRef<ScrollView>(null)
  useScrollToTop(scrollRef)
  return (
    <HeroScreen>
      {(onScroll) => (
        <ScrollView
          ref={scrollRef}
          onScroll={onScroll}
          scrollEventThrottle={32}
          refreshControl={refreshControl}
          contentContainerClassName="pb-6"
        >
          <Hero>
            <HomeHeader counts={home?.counts} />
            {home && <HomeFigure counts={home.counts} />}
          </Hero>
          <View className="pt-2">
            <QueryBanner query={query} />
          </View>
          <View className="px-page">
            {home ? (
              <>
                {home.setup && <SetupSteps setup={home.setup} />}
                <AttentionLinks home={home} />
                <HomeSections home={home} />
              </>
            ) : (
              <QueryFallback query={query} />
            )}
          </View>
        </ScrollView>
      )}
    </HeroScreen>
  )
}
