import CirclePlay from "lucide-react-native/icons/circle-play";
import House from "lucide-react-native/icons/house";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Newspaper from "lucide-react-native/icons/newspaper";
import User from "lucide-react-native/icons/user";
import { DeleteAccountScreen, SignInScreen } from "@features/account";
import { AddEntityScreen, WriteArticleScreen } from "@features/desk";
import { EntityScreen } from "@features/entities";
import { DirectoryScreen, ForumScreen, MoveTopicScreen } from "@features/forums";
import { HomeScreen } from "@features/home";
import { EditProfileScreen, MemberScreen, MeScreen } from "@features/members";
import { MemberRecordScreen, QueueScreen, ReviewScreen, SuspendScreen } from "@features/moderation";
import { ArticleScreen, NewsScreen } from "@features/news";
import { NotificationsScreen } from "@features/notifications";
import { BlocksScreen } from "@features/safety";
import { SettingsScreen } from "@features/settings";
import { EditPostScreen, NewTopicScreen, ReplyScreen, TopicScreen } from "@features/topics";
import { WatchScreen } from "@features/watch";
import NotFoundScreen from "./components/NotFoundScreen";

export const TABS = [
  { name: "Home", path: "", component: HomeScreen, icon: House },
  { name: "News", path: "news", component: NewsScreen, icon: Newspaper },
  { name: "Forums", path: "forums", component: DirectoryScreen, icon: MessagesSquare },
  { name: "Watch", path: "watch", component: WatchScreen, icon: CirclePlay },
  { name: "Me", path: "me", component: MeScreen, icon: User },
];

/** The screens that cover the tab bar. A task rises from below; the rest slide in. `role` limits who gets in. */
export const SCREENS = [
  { name: "Article", path: "article/:id", component: ArticleScreen },
  { name: "Entity", path: ":type(show|celebrity|channel|movie)/:id", component: EntityScreen },
  { name: "Forum", path: "forum/:id", component: ForumScreen },
  { name: "Topic", path: "topic/:id", component: TopicScreen },
  { name: "Member", path: "member/:id", component: MemberScreen },
  { name: "Settings", path: "settings", component: SettingsScreen },
  { name: "Notifications", path: "notifications", component: NotificationsScreen, role: "member" },
  { name: "EditProfile", path: "settings/profile", component: EditProfileScreen, role: "member" },
  { name: "Blocks", path: "settings/blocks", component: BlocksScreen, role: "member" },
  {
    name: "DeleteAccount",
    path: "settings/delete",
    component: DeleteAccountScreen,
    role: "member",
  },
  { name: "Queue", path: "moderation", component: QueueScreen, role: "moderator" },
  {
    name: "Review",
    path: "moderation/:type(post|topic)/:id",
    component: ReviewScreen,
    role: "moderator",
  },
  {
    name: "MoveTopic",
    path: "moderation/topic/:topicId/move",
    component: MoveTopicScreen,
    role: "moderator",
  },
  {
    name: "MemberRecord",
    path: "moderation/member/:id",
    component: MemberRecordScreen,
    role: "moderator",
  },
  {
    name: "Suspend",
    path: "moderation/member/:id/suspend",
    component: SuspendScreen,
    role: "moderator",
  },
  { name: "SignIn", path: "sign-in", component: SignInScreen, isTask: true },
  { name: "NewTopic", path: "forum/:forumId/new", component: NewTopicScreen, isTask: true },
  { name: "Reply", path: "topic/:topicId/reply", component: ReplyScreen, isTask: true },
  {
    name: "EditPost",
    path: "topic/:topicId/edit/:postId",
    component: EditPostScreen,
    isTask: true,
  },
  {
    name: "WriteArticle",
    path: "desk/article",
    component: WriteArticleScreen,
    isTask: true,
    role: "editor",
  },
  {
    name: "AddEntity",
    path: "desk/page",
    component: AddEntityScreen,
    isTask: true,
    role: "editor",
  },
  { name: "NotFound", path: "*", component: NotFoundScreen },
];
