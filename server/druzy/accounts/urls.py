from django.urls import path

from druzy.accounts import views

urlpatterns = [
    path("auth/signup", views.SignUpView.as_view()),
    path("auth/signin", views.SignInView.as_view()),
    path("auth/magic", views.SendMagicCodeView.as_view()),
    path("auth/magic/verify", views.VerifyMagicCodeView.as_view()),
    path("auth/signout", views.SignOutView.as_view()),
    path("account", views.AccountView.as_view()),
    path("account/password", views.SetPasswordView.as_view()),
]
