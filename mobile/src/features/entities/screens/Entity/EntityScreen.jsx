import { paths } from "@charcha/contract";
import Newspaper from "lucide-react-native/icons/newspaper";
import { FollowButton, useFollow } from "@features/follows";
import { ArticleRow, useArticlesQuery } from "@features/news";
import Button from "@shared/components/Button";
import Header from "@shared/components/Header";
import LoadState from "@shared/components/LoadState";
import PagedList from "@shared/components/PagedList";
import ProfileHead from "@shared/components/ProfileHead";
import Screen from "@shared/components/Screen";
import SectionTitle from "@shared/components/SectionTitle";
import { openPath } from "@shared/libs/navigation";
import { capitalize, countOf, dotted, formatDate } from "@shared/utils/format";
import { useEntityQuery } from "../../services/useEntityQuery";

const NO_NEWS = {
  icon: Newspaper,
  title: "No news yet",
  message: "Follow this page to get its news on Home.",
};

const renderArticle = ({ item }) => <ArticleRow item={item} />;

function EntityHead({ entity }) {
  const { followerCount } = useFollow(entity);
  const { type, name, imageUrl, releaseDate, forumId } = entity;
  const details = dotted(
    capitalize(type),
    releaseDate && formatDate(releaseDate),
    countOf(followerCount, "follower"),
  );

  return (
    <>
      <ProfileHead
        name={name}
        imageUrl={imageUrl}
        isSquare={type !== "celebrity"}
        details={details}
      >
        <FollowButton item={entity} />
        <Button
          kind="secondary"
          title="Forum"
          onPress={() => openPath(paths.forum(forumId))}
          className="flex-1"
        />
      </ProfileHead>
      <SectionTitle title="News" />
    </>
  );
}

export default function EntityScreen({ route }) {
  const query = useEntityQuery(route.params);
  const news = useArticlesQuery({ entityId: route.params.id });

  return (
    <Screen hasWash>
      <Header />
      {query.data ? (
        <PagedList
          query={news}
          renderItem={renderArticle}
          empty={NO_NEWS}
          header={<EntityHead entity={query.data} />}
        />
      ) : (
        <LoadState query={query} />
      )}
    </Screen>
  );
}
