import Card from "@shared/components/Card";
import Picture from "@shared/components/Picture";
import Typography from "@shared/components/Typography";
import ArticleMeta from "./ArticleMeta";

export default function ArticleCard({ item }) {
  return (
    <Card item={item}>
      {item.picture && <Picture url={item.picture.url} aspectRatio={2} className="mb-1" />}
      <ArticleMeta article={item} />
      <Typography variant="heading" numberOfLines={3}>
        {item.title}
      </Typography>
    </Card>
  );
}
