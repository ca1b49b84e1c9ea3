import Newspaper from "lucide-react-native/icons/newspaper";
import SquarePen from "lucide-react-native/icons/square-pen";
import { useState } from "react";
import { Bell } from "@features/notifications";
import ChipRow from "@shared/components/ChipRow";
import IconButton from "@shared/components/IconButton";
import PagedList from "@shared/components/PagedList";
import Screen from "@shared/components/Screen";
import TabHeader from "@shared/components/TabHeader";
import { openScreen } from "@shared/libs/navigation";
import { useViewer } from "@shared/store/sessionStore";
import ArticleRow from "../../components/ArticleRow";
import { CATEGORY_OPTIONS } from "../../constants/categories";
import { useArticlesQuery } from "../../services/useArticlesQuery";

const CHIPS = [{ value: undefined, title: "All" }, ...CATEGORY_OPTIONS];
const EMPTY = {
  icon: Newspaper,
  title: "No news here yet",
  message: "Try another category, or look again later.",
};

const renderArticle = ({ item, index }) => <ArticleRow item={item} isLead={index === 0} />;

export default function NewsScreen() {
  const [category, setCategory] = useState();
  const query = useArticlesQuery({ category });
  const isEditor = useViewer()?.role === "editor";

  return (
    <Screen isTab>
      <TabHeader
        title="News"
        actions={
          <>
            {isEditor && (
              <IconButton
                icon={SquarePen}
                label="Write an article"
                onPress={() => openScreen("WriteArticle")}
              />
            )}
            <Bell />
          </>
        }
      />
      <ChipRow label="Category" options={CHIPS} value={category} onChange={setCategory} />
      <PagedList key={category} query={query} renderItem={renderArticle} empty={EMPTY} />
    </Screen>
  );
}
