import factory
from factory.django import DjangoModelFactory

from foyer.forms.models import Form, FormField, Submission
from foyer.tenants.tests.factories import MembershipFactory


class FormFactory(DjangoModelFactory):
    class Meta:
        model = Form

    title = factory.Sequence(lambda index: f"Form {index}")


class FormFieldFactory(DjangoModelFactory):
    class Meta:
        model = FormField

    form = factory.SubFactory(FormFactory)
    label = factory.Sequence(lambda index: f"Question {index}")
    position = factory.Sequence(int)


class SubmissionFactory(DjangoModelFactory):
    class Meta:
        model = Submission

    form = factory.SubFactory(FormFactory)
    membership = factory.SubFactory(MembershipFactory)
    form_title = factory.SelfAttribute("form.title")
    questions = [{"key": "boat", "label": "Which boat?", "kind": "text"}]
    answers = {"boat": "Heron"}
