import django.utils.timezone
import druzy.core.validators
import uuid
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='DirectoryListing',
            fields=[
                ('id', models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ('created_at', models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                ('updated_at', models.DateTimeField(auto_now=True)),
                ('name', models.CharField(max_length=120)),
                ('type', models.CharField(choices=[('shop', 'Shop'), ('reader', 'Reader'), ('healer', 'Healer'), ('other', 'Other')])),
                ('description', models.TextField(blank=True, max_length=1000)),
                ('lat', models.FloatField()),
                ('lng', models.FloatField()),
                ('address_text', models.CharField(blank=True, max_length=200)),
                ('hours', models.CharField(blank=True, max_length=300)),
                ('website_url', models.URLField(blank=True, max_length=500, validators=[druzy.core.validators.validate_http_url])),
                ('active', models.BooleanField(default=True)),
                ('attribution', models.CharField(blank=True, editable=False, help_text="The credit that an imported listing's licence requires.", max_length=100)),
            ],
            options={
                'indexes': [models.Index(condition=models.Q(('active', True)), fields=['lat', 'lng'], name='listing_position_index'), models.Index(fields=['-created_at', '-id'], name='listing_created_at_index')],
                'constraints': [models.CheckConstraint(condition=models.Q(('lat__range', (-90, 90)), ('lng__range', (-180, 180))), name='listing_coordinates_are_in_range')],
            },
        ),
    ]
