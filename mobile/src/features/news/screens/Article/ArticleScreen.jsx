import Share2 from "lucide-react-native/icons/share-2";
import { ScrollView, View } from "react-native";
import Header from "@shared/components/Header";
import IconButton from "@shared/components/IconButton";
import LoadState from "@shared/components/LoadState";
import Picture from "@shared/components/Picture";
import Screen from "@shared/components/Screen";
import Typography from "@shared/components/Typography";
import { shareCard } from "@shared/libs/share";
import { hasContent } from "@shared/utils/hasContent";
import ArticleMeta from "../../components/ArticleMeta";
import { useArticleQuery } from "../../services/useArticleQuery";
import ArticleBody from "./components/ArticleBody";

export default function ArticleScreen({ route }) {
  const query = useArticleQuery(route.params.id);
  const article = query.error?.isRefusal ? undefined : query.data;
  const cover = query.isPlaceholderData ? article.picture : article?.cover;

  return (
    <Screen>
      <Header
        actions={
          article && <IconButton icon={Share2} label="Share" onPress={() => shareCard(article)} />
        }
      />
      <ScrollView contentContainerClassName="pb-8">
        {article && (
          <View className="gap-3 px-4">
            <ArticleMeta article={article} />
            <Typography role="heading" variant="display">
              {article.title}
            </Typography>
            {cover && <Picture url={cover.url} />}
          </View>
        )}
        {hasContent(query) ? (
          <ArticleBody article={article} />
        ) : (
          <LoadState query={query} skeleton="text" />
        )}
      </ScrollView>
    </Screen>
  );
}
